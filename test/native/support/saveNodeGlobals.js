// The Expo preset replaces these with versions that need a phone's network stack.
global.nodeGlobals = { fetch, Headers, Request, Response };
