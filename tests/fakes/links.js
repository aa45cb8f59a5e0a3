/** `pendingLink` is a URL that opened the app before its navigator was mounted. */
export function createServices({ pendingLink = null }) {
  return {
    links: {
      getLinkPrefix: () => "crispin:///",
      takePendingLink: jest.fn(() => null).mockReturnValueOnce(pendingLink),
      subscribeToLinks: jest.fn(() => () => {}),
    },
  };
}
