// API_URL is the server that a build offers at sign-in. Without it, the app asks.
module.exports = ({ config }) => ({ ...config, extra: { apiUrl: process.env.API_URL } });
