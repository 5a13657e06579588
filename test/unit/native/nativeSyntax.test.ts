import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { describe, expect, it } from 'vitest';

registerDynamicLanguage({ kotlin, swift });

const SOURCE_DIRECTORIES = ['modules', 'targets', 'test/swift'];
const BUILD_OUTPUT_PATTERN = /(^|[\\/])build[\\/]/;

const listSourceFiles = (extension) =>
  SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
  )
    .concat('Package.swift')
    .filter((filePath) => filePath.endsWith(extension) && !BUILD_OUTPUT_PATTERN.test(filePath));

/** The parser reports an unexpected token as an ERROR node, and a missing one as an empty leaf. */
const listSyntaxErrors = (node) => {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR') return [`line ${start.line + 1}: unexpected "${node.text()}"`];
  if (start.index === end.index) return [`line ${start.line + 1}: missing "${node.kind()}"`];
  return node.children().flatMap(listSyntaxErrors);
};

describe.each([
  { language: 'swift', extension: '.swift', invalidSource: 'func run() { call(1 }' },
  { language: 'kotlin', extension: '.kt', invalidSource: 'fun run() { call(1 }' },
])('$language syntax', ({ language, extension, invalidSource }) => {
  const checkSource = (source) => listSyntaxErrors(parse(language, source).root());

  it('reports an unclosed parenthesis', () => {
    expect(checkSource(invalidSource)).not.toEqual([]);
  });

  it('finds source files', () => {
    expect(listSourceFiles(extension)).not.toEqual([]);
  });

  it.each(listSourceFiles(extension))('%s parses', (filePath) => {
    expect(checkSource(readFileSync(filePath, 'utf8'))).toEqual([]);
  });
});
