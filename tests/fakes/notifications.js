export function createServices() {
  return { notifications: { requestNotificationPermission: jest.fn(async () => true) } };
}
