/** The package ships no types. */
declare module 'qrcode' {
  export function toString(text: string, options: { type: 'svg' }): Promise<string>;
}
