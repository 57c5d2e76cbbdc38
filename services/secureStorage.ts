/** Encrypted storage for small values. Keys may hold only letters, digits, `.`, `-` and `_`. */
export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};
