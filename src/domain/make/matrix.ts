/** A code's modules, row by row, with its quiet zone. 1 is dark. */
export interface Matrix {
  width: number;
  height: number;
  modules: Uint8Array;
}

export function withQuietZone(
  width: number,
  height: number,
  margin: number,
  isDark: (x: number, y: number) => boolean,
): Matrix {
  const matrix = { width: width + 2 * margin, height: height + 2 * margin };
  const modules = new Uint8Array(matrix.width * matrix.height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) modules[(y + margin) * matrix.width + x + margin] = Number(isDark(x, y));
  }
  return { ...matrix, modules };
}

/** One SVG path, with a rectangle for each run of dark modules. */
export function toSvgPath({ width, height, modules }: Matrix): string {
  let path = '';
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const start = x;
      while (x < width && modules[y * width + x]) x++;
      if (x > start) path += `M${start} ${y}H${x}v1H${start}z`;
    }
  }
  return path;
}

/** Grey pixels, dark on white, `scale` to a module. */
export function toPixels(
  { width, height, modules }: Matrix,
  scale: number,
): { pixels: ArrayBuffer; width: number; height: number; stride: number } {
  const stride = width * scale;
  const pixels = new Uint8Array(stride * height * scale).fill(255);
  for (let y = 0; y < height; y++) {
    const row = y * scale * stride;
    for (let x = 0; x < width; x++) if (modules[y * width + x]) pixels.fill(0, row + x * scale, row + (x + 1) * scale);
    for (let copy = 1; copy < scale; copy++) pixels.copyWithin(row + copy * stride, row, row + stride);
  }
  return { pixels: pixels.buffer, width: stride, height: height * scale, stride };
}
