import { checkedAddress } from "./serverAddress";

test.each([
  [" Staff.Example.org ", "https://staff.example.org"],
  ["HTTPS://staff.example.org:443/", "https://staff.example.org"],
  ["staff.example.org:८४४३/Field/", "https://staff.example.org:8443/Field"],
])("%s has one spelling", (typed, address) => expect(checkedAddress(typed)).toBe(address));

test.each([
  "staff example.org",
  "ftp://example.org",
  "https://",
  "https://name@example.org",
  "example.org/?a=1",
])("%s is not an address", (typed) => expect(() => checkedAddress(typed)).toThrow("invalid_address"));

test("only a development build takes plain HTTP", () => {
  expect(checkedAddress("http://staff.test:3000")).toBe("http://staff.test:3000");
  const release = jest.replaceProperty(globalThis as any, "__DEV__", false);
  expect(() => checkedAddress("HTTP://staff.test:3000")).toThrow("insecure_address");
  release.restore();
});
