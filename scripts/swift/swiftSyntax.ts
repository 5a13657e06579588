export const formatColor = (color: string): string => {
  if (!/^#[0-9A-F]{6}$/i.test(color)) throw new Error(`Expected #RRGGBB, received "${color}"`);
  return color.replace('#', '0x');
};

/** Returns a computed property of an enum, indented as a member, with one value per case. */
export const formatSwitch = <Case extends string>(
  declaration: string,
  cases: readonly Case[],
  formatValue: (name: Case) => string,
): string =>
  [
    `  var ${declaration} {`,
    '    switch self {',
    ...cases.map(
      (name) => `    case .${name}: return ${formatValue(name).replaceAll('\n', '\n    ')}`,
    ),
    '    }',
    '  }',
  ].join('\n');
