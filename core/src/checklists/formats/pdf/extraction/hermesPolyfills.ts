/* What PDF.js needs and Hermes lacks. */
import 'core-js/modules/es.iterator.constructor.js';
import 'core-js/modules/es.iterator.filter.js';
import 'core-js/modules/es.iterator.find.js';
import 'core-js/modules/es.iterator.map.js';
import 'core-js/modules/es.iterator.some.js';
import 'core-js/modules/es.iterator.to-array.js';

// core-js installs its version only where a buffer can be detached. Without it, PDF.js loses all font names.
if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    configurable: true,
    writable: true,
    value(this: ArrayBuffer, byteLength = this.byteLength): ArrayBuffer {
      const copy = new Uint8Array(byteLength);
      copy.set(new Uint8Array(this, 0, Math.min(byteLength, this.byteLength)));
      return copy.buffer;
    },
  });
}

// PDF.js passes null as `options`, which the standard allows and Expo's implementation rejects.
const cloneValue = globalThis.structuredClone;
globalThis.structuredClone = (value, options) => cloneValue(value, options ?? undefined);
