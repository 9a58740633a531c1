import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import plist from 'plist';
import {
  ANDROID,
  filesIn,
  IOS,
  parseXcodeProject,
  read,
  XCODE_PROJECT,
} from './project.mjs';

registerDynamicLanguage({kotlin, swift});

// The parser recovers by skipping text (ERROR) or inventing an empty token.
const faultIn = node =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? node
    : node.children().map(faultIn).find(Boolean);

const source = language => text => {
  const fault = faultIn(parse(language, text).root());
  if (fault) {
    throw new Error(`syntax error at line ${fault.range().start.line + 1}`);
  }
};

const xml = text =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    text,
    'text/xml',
  );

const PARSERS = [
  [/\.kt$/, source('kotlin')],
  [/\.swift$/, source('swift')],
  [/\.(xml|storyboard|xcscheme|plist|xcprivacy)$/, xml],
  [/\.(plist|xcprivacy)$/, plist.parse],
  [/\.(json|storekit)$/, JSON.parse],
  [/\.pbxproj$/, parseXcodeProject],
];

export function* syntax() {
  for (const [pattern, parser] of PARSERS) {
    const paths = [ANDROID, IOS, XCODE_PROJECT].flatMap(folder =>
      filesIn(folder, pattern),
    );
    if (paths.length === 0) {
      yield `No file matches ${pattern}`;
    }
    for (const path of paths) {
      try {
        parser(read(path));
      } catch (error) {
        yield `${path}: ${error.message}`;
      }
    }
  }
}
