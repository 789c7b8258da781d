/** The loopback ports of `npm run dev`. */
export const devPorts = {
  /** The preview at `/`, and the proxies `/module`, `/catalog` and `/control`. */
  gateway: 8080,
  metroPhone: 8081,
  metroPreview: 8082,
  catalog: 8083,
  simulator: 8443,
};
