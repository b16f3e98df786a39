// The build of sql.js that needs no WebAssembly file served beside it.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export {default} from 'sql.js';
}
