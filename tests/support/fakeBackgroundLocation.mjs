/** The background location driver in memory. A test calls `deliver`, and reads `notification`. */
export function fakeBackgroundLocation() {
  const driver = {
    notification: null,
    listen: (onFixes) => void (driver.deliver = onFixes),
    start: async (notification) => void (driver.notification = notification),
    isStarted: async () => driver.notification !== null,
    stop: async () => void (driver.notification = null),
  };
  return driver;
}
