packages:
  - apps/*
  - packages/*
  - tools
  - e2e
# Android's build on Windows cannot reach files as deep as pnpm's usual layout puts them.
nodeLinker: hoisted
ignoredBuiltDependencies:
  - esbuild
  - koffi
  - protobufjs
  - tesseract.js
  - unrs-resolver
updateNotifier: false
# The persister asks for an older copy, which would be bundled beside this one.
overrides:
  '@tanstack/query-core': 5.109.0
  '@tanstack/query-persist-client-core': 5.109.0
