// Loaded into the server under test, so that a test can move its clock.
const { now } = Date;
process.on("message", (ahead) => {
  Date.now = () => now() + ahead;
  process.send("moved");
});
process.channel.unref();
