import { Buffer } from 'buffer';

// jszip accepts streamed entries only if `Buffer` is a global when it is evaluated. Hermes has none.
globalThis.Buffer ??= Buffer;
