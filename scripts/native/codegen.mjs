import {
  captures,
  filesIn,
  IOS,
  KOTLIN,
  reactNative,
  readCode,
} from './project.mjs';

const KOTLIN_TYPES = {double: 'Double', boolean: 'Boolean'};

const codeIn = (folder, pattern) =>
  filesIn(folder, pattern).map(readCode).join('\n');

/** Each method as `name(Type, Type?)`, in Kotlin's terms. */
const signatures = (code, pattern, typeOf) =>
  [...code.matchAll(pattern)].map(([, name, parameters]) => {
    const types = parameters
      .split(',')
      .filter(text => text.trim())
      .map(typeOf);
    return `${name}(${types.join(', ')})`;
  });

function javaType(parameter) {
  const type = parameter.trim().split(' ').at(-2);
  return (
    (KOTLIN_TYPES[type] ?? type) + (parameter.includes('@Nullable') ? '?' : '')
  );
}

const kotlinType = parameter => parameter.split(':')[1].trim();

/** Each Objective-C method with its types, less names of arguments and spaces. */
const objcMethods = code =>
  captures(code, /^- (\([^;{]+)/gm).map(method =>
    method.replace(/(:\s*\([^)]*\))\w+/g, '$1').replace(/\s/g, ''),
  );

function* missing(wanted, found, place) {
  if (wanted.length === 0) {
    yield `Found nothing for ${place} to implement`;
  }
  for (const name of wanted.filter(item => !found.includes(item))) {
    yield `${place} lacks ${name}`;
  }
}

export function* codegen(scratch) {
  reactNative('codegen', '--platform', 'all', '--outputPath', scratch);

  const java = codeIn(scratch, /NativeStoreBridgeSpec\.java$/);
  const kotlin = codeIn(KOTLIN, /StoreBridgeModule\.kt$/);
  yield* missing(
    signatures(java, /abstract \w+ (\w+)\((.*)\)/g, javaType),
    signatures(kotlin, /override fun (\w+)\(([^)]*)\)/g, kotlinType),
    'StoreBridgeModule.kt',
  );

  const header = codeIn(scratch, /ios.*BilliardsStatsSpec\.h$/);
  const [protocol = ''] = captures(header, /@protocol ([^]*?)@end/g);
  const objc = codeIn(IOS, /\.mm$/);
  yield* missing(objcMethods(protocol), objcMethods(objc), 'RCTStoreBridge.mm');

  const providers = codeIn(scratch, /RCTModuleProviders\.mm$/);
  yield* missing(
    captures(providers, /@"StoreBridge": @"(\w+)"/g),
    captures(objc, /@implementation (\w+)/g),
    'The iOS app',
  );

  const sent = captures(objc, /\[_client ([^\]^]*)/g).map(call =>
    call.match(/\w+:/g).join(''),
  );
  const swift = codeIn(IOS, /\.swift$/);
  yield* missing(
    sent,
    captures(swift, /@objc\(([\w:]+)\)/g),
    'AppStoreClient.swift',
  );
}
