declare module 'whatwg-url/lib/url-state-machine.js' {
  interface UrlRecord {
    scheme: string;
    username: string;
    password: string;
    /** A number is an IPv4 address, and an array an IPv6 one. */
    host: string | number | number[] | null;
    query: string | null;
  }
  export function basicURLParse(input: string): UrlRecord | null;
  export function serializeURL(url: UrlRecord): string;
  export function serializeHost(host: string | number | number[]): string;
  export function serializePath(url: UrlRecord): string;
}

declare module 'whatwg-url/lib/percent-encoding.js' {
  export function percentDecodeBytes(input: Uint8Array): Uint8Array<ArrayBuffer>;
}
