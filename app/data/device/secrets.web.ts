/** A browser has no keychain. The server's content security policy keeps other scripts off the page. */
export const secrets = {
  read: async (key: string) => localStorage.getItem(key),
  write: async (key: string, value: string) => localStorage.setItem(key, value),
  remove: async (key: string) => localStorage.removeItem(key),
};
