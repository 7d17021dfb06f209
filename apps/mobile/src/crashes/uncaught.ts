export function onUncaughtError(listener: (error: unknown) => void): void {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usualHandler(error, isFatal);
  });
}
