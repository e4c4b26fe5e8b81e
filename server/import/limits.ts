/** What the tool refuses to read. Image limits are with the figures. */
export const LIMITS = {
  fileMb: 100,
  unpackedWorkbookMb: 150,
  /** Parsed YAML takes about a hundred times its size in memory. */
  yamlMb: 5,
  nesting: 20,
  textCharacters: 30_000,
  idCharacters: 100,
  seconds: 1800,
};

export const MB = 2 ** 20;
