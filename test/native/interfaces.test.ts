import fs from 'node:fs';
import path from 'node:path';

import {
  createSuiteDirectory,
  findNames,
  listModuleFiles,
  MODULE_DIRECTORY,
  readModuleFile,
  runCommand,
} from './nativeProject';

const KOTLIN_DIRECTORY = 'android/src/main/java/expo/modules/audioengine';
const JNI_PATH = 'android/src/main/cpp/native_engine_jni.cpp';
const JNI_TYPES = {
  Unit: 'void',
  Boolean: 'jboolean',
  Int: 'jint',
  Long: 'jlong',
  Double: 'jdouble',
  ByteArray: 'jbyteArray',
  IntArray: 'jintArray',
  LongArray: 'jlongArray',
  ByteBuffer: 'jobject',
};

const outputDirectory = createSuiteDirectory();
const readFiles = (directory, extension) =>
  listModuleFiles(directory, extension).map(readModuleFile).join('\n');
const moduleTypes = readModuleFile('src/native/nativeModule.ts');
const splitList = (text) => text.split(',').filter((item) => item.trim() !== '');

/** The body of `export type <name> = { ... }`. */
function getTypeBody(name) {
  return moduleTypes.match(new RegExp(`export type ${name} = \\{\\n(.*?)\\n\\};`, 's'))[1];
}

/** Such as "async waitMs/1", where 1 is the number of arguments that JavaScript passes. */
function describeFunction(name, isAsync, parameterCount) {
  return `${isAsync ? 'async ' : ''}${name}/${parameterCount}`;
}

describe.each([
  { language: 'Swift', source: readFiles('ios', '.swift') },
  { language: 'Kotlin', source: readFiles(KOTLIN_DIRECTORY, '.kt') },
])('the $language module', ({ source }) => {
  test('defines the functions that TypeScript declares', () => {
    const declarations = getTypeBody('NativeAudioEngine').matchAll(
      /^ {2}(\w+)\((.*)\): (Promise)?/gm,
    );
    const expectedFunctions = [...declarations]
      .filter(([, name]) => name !== 'addListener')
      .map(([, name, parameters, promise]) =>
        describeFunction(name, promise, splitList(parameters).length),
      );

    const definitions = source.matchAll(/(Async)?Function(?:<\w+>)?\("(\w+)"\).*?\{(.*)/g);
    const functions = [...definitions].map(([, asyncPrefix, name, closureHead]) => {
      const parameters = closureHead.split('->')[0].match(/\w+: (?!Promise)\w+/g) ?? [];
      return describeFunction(name, asyncPrefix, parameters.length);
    });

    expect(functions).toEqual(expectedFunctions);
  });

  test('has the name and the event that TypeScript uses', () => {
    expect(findNames(source, / Name\("(\w+)"\)/g)).toEqual(['AudioEngine']);
    expect(findNames(source, /(?:Events|sendEvent)\("(\w+)"/g)).toEqual(
      findNames(moduleTypes, /addListener\(name: '(\w+)'/g),
    );
  });

  test('sends every type of device event, and no other', () => {
    const pattern = /(?:"type"(?::| to) |createEvent\(|closeStreamAndSend\()"(\w+)"/g;

    expect(findNames(source, pattern)).toEqual(
      findNames(readModuleFile('src/binding.ts'), /type: '(\w+)'/g),
    );
  });

  test('describes a port by the fields that TypeScript reads', () => {
    const description = source.match(/fun(?:c)? describePort\(.*?\n {0,2}[)}]\n/s)[0];

    expect(findNames(description, /"(\w+)"(?::| to) /g)).toEqual(
      findNames(getTypeBody('AudioPort'), /^ {2}(\w+):/gm),
    );
  });

  test('reads only fields of the stream request that TypeScript sends', () => {
    const fieldNames = findNames(source, /@Field var (\w+)/g);

    expect(fieldNames).toContain('sampleRate');
    expect(findNames(getTypeBody('StreamRequest'), /^ {2}(\w+):/gm)).toEqual(
      expect.arrayContaining(fieldNames),
    );
  });
});

test('Swift and RemoteIO call only functions that the C headers declare', () => {
  const pattern = /(?<!")\b((?:audio|remote_io)_\w+)\(/g;
  const calledNames = findNames(readFiles('ios', '.swift') + readFiles('ios', '.cpp'), pattern);

  const declaredNames = findNames(readFiles('cpp/include', '.h') + readFiles('ios', '.h'), pattern);

  expect(calledNames).toContain('audio_engine_create');
  expect(declaredNames).toEqual(expect.arrayContaining(calledNames));
});

test('the headers that Swift imports are valid C', () => {
  const headerPaths = [...listModuleFiles('cpp/include', '.h'), ...listModuleFiles('ios', '.h')];
  const includeArguments = headerPaths.flatMap((headerPath) => ['-include', headerPath]);

  const compile = () =>
    runCommand(
      'cc',
      ['-fsyntax-only', '-Werror', '-Icpp/include', ...includeArguments, '-xc', '/dev/null'],
      {
        cwd: MODULE_DIRECTORY,
      },
    );

  expect(compile).not.toThrow();
});

test('the podspec’s glob finds no C++ source that CMake leaves out', () => {
  const cmakeDirectories = findNames(readModuleFile('cpp/CMakeLists.txt'), /(\w+)\/\*\.cpp/g);

  const directories = findNames(listModuleFiles('cpp', '.cpp').join('\n'), /^cpp\/(.*)\//gm);

  expect(directories).toEqual(cmakeDirectories);
});

describe('the JNI file', () => {
  const kotlinFunctions = [
    ...readModuleFile(`${KOTLIN_DIRECTORY}/NativeEngine.kt`).matchAll(
      /external fun (\w+)\((.*?)\)(?:: (\w+))?/gs,
    ),
  ];

  test('compiles against jni.h and exports a symbol for each external function', () => {
    const javacPath = fs.realpathSync(runCommand('which', ['javac']).trim());
    const jdkInclude = path.resolve(javacPath, '../../include');
    const objectPath = path.join(outputDirectory, 'jni.o');
    const includeDirectories = ['cpp/include', jdkInclude, path.join(jdkInclude, process.platform)];
    const flags = ['-std=c++20', '-Wall', '-Wextra', '-Werror'];
    const includeArguments = includeDirectories.map((directory) => `-I${directory}`);

    runCommand('c++', [...flags, ...includeArguments, '-c', JNI_PATH, '-o', objectPath], {
      cwd: MODULE_DIRECTORY,
    });

    const symbolPrefix = `Java_${KOTLIN_DIRECTORY.split('java/')[1].replaceAll('/', '_')}_NativeEngine_`;
    expect(findNames(runCommand('nm', [objectPath]), / T _?(Java_\w+)/g)).toEqual(
      kotlinFunctions.map(([, name]) => symbolPrefix + name).sort(),
    );
  });

  test('has the parameter and return types that Kotlin declares', () => {
    const expectedSignatures = kotlinFunctions.map(([, name, parameters, returnType = 'Unit']) => {
      const types = splitList(parameters).map((item) => JNI_TYPES[item.split(':')[1].trim()]);
      return `${JNI_TYPES[returnType]} ${name}(${['JNIEnv*', 'jobject', ...types]})`;
    });

    const definitions = readModuleFile(JNI_PATH).matchAll(
      /^NATIVE_ENGINE_FUNCTION\((\w+), (\w+)\)\s*\((.*?)\)/gms,
    );
    const signatures = [...definitions].map(([, returnType, name, parameters]) => {
      const types = splitList(parameters).map((item) => item.trim().split(/\s/)[0]);
      return `${returnType} ${name}(${types})`;
    });

    expect(signatures).toEqual(expectedSignatures);
  });

  test('is built into the library that Kotlin loads', () => {
    const kotlinSource = readModuleFile(`${KOTLIN_DIRECTORY}/NativeEngine.kt`);

    expect(
      findNames(readModuleFile('android/CMakeLists.txt'), /add_library\((\w+) SHARED/g),
    ).toEqual(findNames(kotlinSource, /loadLibrary\("(\w+)"\)/g));
  });
});
