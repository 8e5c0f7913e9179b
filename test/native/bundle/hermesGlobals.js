// Bare JavaScriptCore lacks these, and Hermes has them.
global.console = { log: global.print, warn() {}, error() {} };
global.TextEncoder = function () {
  this.encode = text => Uint8Array.from(unescape(encodeURIComponent(text)), character => character.charCodeAt(0));
};
global.TextDecoder = function () {
  this.decode = bytes => decodeURIComponent(escape(String.fromCharCode(...new Uint8Array(bytes))));
};
// And Hermes lacks these, so code that uses them must fail here too.
for (const name of ['toSorted', 'toReversed', 'toSpliced']) Reflect.deleteProperty(Array.prototype, name);
delete global.WebAssembly;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
