// The bridge is part of this repository, not a package, so autolinking has to be told where it is.
module.exports = { dependencies: { 'offline-qr-zxing': { root: `${__dirname}/modules/zxing` } } };
