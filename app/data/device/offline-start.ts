/** An installed app already starts with no signal. */
export async function prepareOfflineStart(): Promise<void> {}
