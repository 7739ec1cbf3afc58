import { readdirSync, readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { MAX_OUTBOX_BATCH_SIZE, WATCH_PROTOCOL_VERSION } from '@/lib/watch/protocol';
import { PIN_TYPES } from '@/types/pin';
import { TRAVEL_MODES } from '@/types/travel';

import examples from './exampleMessages.json';

registerDynamicLanguage({ swift });

const SCALAR_TYPES: Record<string, string> = {
  String: 'string',
  Double: 'number',
  Int: 'number',
  PinType: 'string',
  TravelMode: 'string',
};

const swiftPaths = readdirSync('targets', { recursive: true, encoding: 'utf8' }).filter((path) =>
  path.endsWith('.swift'),
);
const protocolSource = readFileSync('targets/_shared/WatchProtocol.swift', 'utf8');

/** The parser reports a missing token as an empty node. */
function countSyntaxErrors(source: string) {
  return parse('swift', source)
    .root()
    .findAll({ rule: { any: [{ kind: 'ERROR' }, { regex: '^$' }] } }).length;
}

function getDeclarationBody(typeName: string) {
  return new RegExp(`(?:struct|enum) ${typeName}:.*Codable.* \\{([^}]*)\\}`).exec(
    protocolSource,
  )![1];
}

/** Compares keys, optionality and scalar types, through every nested struct. */
function expectDecodable(value: unknown, swiftType: string) {
  if (swiftType.endsWith('?')) {
    if (value !== null) expectDecodable(value, swiftType.slice(0, -1));
  } else if (swiftType.startsWith('[')) {
    (value as unknown[]).forEach((item) => expectDecodable(item, swiftType.slice(1, -1)));
  } else if (swiftType in SCALAR_TYPES) {
    expect(typeof value).toBe(SCALAR_TYPES[swiftType]);
  } else {
    const fields = value as Record<string, unknown>;
    const properties = [...getDeclarationBody(swiftType).matchAll(/(?:let|var) (\w+): (\S+)/g)];
    expect(Object.keys(fields)).toEqual(properties.map(([, name]) => name));
    properties.forEach(([, name, type]) => expectDecodable(fields[name], type));
  }
}

it.each(swiftPaths)('parses %s', (path) => {
  expect(countSyntaxErrors(readFileSync(`targets/${path}`, 'utf8'))).toBe(0);
});

it.each(['struct Pin { let = 1 }', 'let total = (1 + 2'])(
  'detects the syntax error in %j',
  (source) => {
    expect(countSyntaxErrors(source)).toBeGreaterThan(0);
  },
);

it.each(Object.entries(examples))(
  'has a Codable type that matches the example %s',
  (typeName, example) => {
    expectDecodable(example, typeName);
  },
);

it.each([
  ['PinType', PIN_TYPES],
  ['TravelMode', TRAVEL_MODES],
])('has the cases of %s', (typeName, expectedCases) => {
  expect(getDeclarationBody(typeName).trim()).toBe(`case ${expectedCases.join(', ')}`);
});

it.each([
  ['watchProtocolVersion', WATCH_PROTOCOL_VERSION],
  ['maxOutboxBatchSize', MAX_OUTBOX_BATCH_SIZE],
])('has the value of %s', (name, expectedValue) => {
  expect(protocolSource).toContain(`let ${name} = ${expectedValue}\n`);
});
