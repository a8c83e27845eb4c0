const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

module.exports = function resolveModule(request, options) {
  // The native variant of the worklets runtime needs a phone.
  if (
    request.includes('react-native-worklets') ||
    options.basedir.includes('react-native-worklets')
  ) {
    const extensions = options.extensions?.filter((extension) => !extension.includes('native'));
    return resolveReactNative(request, { ...options, extensions });
  }
  // As Metro does, use the sheet's source: the worklets of its CommonJS build capture all of react-native.
  if (request === '@gorhom/bottom-sheet')
    return resolveReactNative(`${request}/src/index.ts`, options);
  // Firebase uses Node's network stack here. Auth keeps its React Native build, for its persistence.
  if (/^(firebase\/|@firebase\/(?!auth$))/.test(request)) {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require'] });
  }
  return resolveReactNative(request, options);
};
