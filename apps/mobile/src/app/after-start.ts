/** When downloads that Home does not need may begin. An installed app has none to hold back. */
export function afterStart(): Promise<void> {
  return Promise.resolve();
}
