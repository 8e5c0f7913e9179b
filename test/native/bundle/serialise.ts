/**
 * Source text that rebuilds a value as a worklet runtime receives it: each worklet from the code string that the Babel
 * plugin made, with a copy of what it captured. Throws for a function that is no worklet.
 */
export function serialise(root: unknown) {
  const lines: string[] = [];
  const names = new Map<unknown, string>();

  function source(value: object, path: string) {
    const { __initData, __closure, name, equals } = value as {
      __initData?: { code: string };
      __closure: object;
      name: string;
      equals?: unknown;
    };
    if (typeof value === 'function') {
      if (!__initData) throw new Error(`${path} is not a worklet.`);
      return `(${__initData.code}).bind({ __closure: ${refer(__closure, path)} })`;
    }
    if (equals) return `NitroModulesProxy.createHybridObject(${JSON.stringify(name)})`;
    if (Array.isArray(value)) return `Object.freeze([${value.map(item => refer(item, path))}])`;
    if (Object.getPrototypeOf(value) !== Object.prototype) throw new Error(`${path} is not plain data.`);
    return `Object.freeze({${Object.entries(value).map(([key, item]) => `${JSON.stringify(key)}: ${refer(item, `${path}.${key}`)}`)}})`;
  }

  function refer(value: unknown, path: string): string {
    if (value === undefined) throw new Error(`${path} was captured before it was defined.`);
    if (typeof value === 'number') return String(value);
    if (Object(value) !== value) return JSON.stringify(value);
    if (!names.has(value)) {
      const text = source(value as object, path);
      names.set(value, `$${names.size}`);
      lines.push(`const ${names.get(value)} = ${text};`);
    }
    return names.get(value) as string;
  }

  const result = refer(root, 'worklet');
  return `(() => {\n${lines.join('\n')}\nreturn ${result};\n})()`;
}
