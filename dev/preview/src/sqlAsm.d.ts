// The build of sql.js that needs no WebAssembly file served beside it.
declare module 'sql.js/dist/sql-asm-memory-growth.js' {
  export {default} from 'sql.js';
}
