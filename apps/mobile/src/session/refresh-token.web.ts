// On the web the refresh token is a cookie that scripts cannot read, so there is nothing to keep.
export const cookieOnly: boolean = true;
export const readRefreshToken = (): Promise<string | undefined> => Promise.resolve(undefined);
export const writeRefreshToken = (_token: string | undefined): Promise<void> => Promise.resolve();
