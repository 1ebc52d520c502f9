import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod/mini';

const TARGET_DIRECTORY = path.join(__dirname, '../../targets/widget');

export function readSwiftSource(relativePath: string) {
  return readFileSync(path.join(TARGET_DIRECTORY, relativePath), 'utf8');
}

function findDeclarationBody(keyword: 'struct' | 'enum', typeName: string) {
  const pattern = new RegExp(`^${keyword} ${typeName}\\b.*\\{\\n([^}]*)\\}`, 'm');
  return pattern.exec(readSwiftSource('Model/WidgetSnapshot.swift'))?.[1];
}

/** Returns the raw values of a Swift enum by case name. */
export function readEnumCases(typeName: string) {
  const matches = findDeclarationBody('enum', typeName)?.matchAll(/case (\w+) = (\d+)/g) ?? [];
  return Object.fromEntries([...matches].map(([, name, value]) => [name, Number(value)]));
}

/** Returns a schema that accepts the JSON that Swift decodes as `type`, without extra keys. */
export function buildSwiftSchema(type: string, genericArgument = ''): z.ZodMiniType {
  const primitives = { String: z.string(), Int: z.int(), Double: z.number(), Bool: z.boolean() };
  if (type in primitives) return primitives[type as keyof typeof primitives];
  if (type === 'Value') return buildSwiftSchema(genericArgument);
  if (type.endsWith('?')) return z.nullable(buildSwiftSchema(type.slice(0, -1)));
  if (type.startsWith('[')) return z.array(buildSwiftSchema(type.slice(1, -1)));

  const [typeName = '', argument] = type.split(/[<>]/);
  const structBody = findDeclarationBody('struct', typeName);
  if (structBody === undefined) return z.literal(Object.values<number>(readEnumCases(typeName)));
  const properties = [...structBody.matchAll(/^ {2}let (\w+): (\S+)$/gm)].map(
    ([, name, propertyType = '']) => [name, buildSwiftSchema(propertyType, argument)],
  );
  return z.strictObject(Object.fromEntries(properties));
}
