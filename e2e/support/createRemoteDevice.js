/** Playwright transfers a Uint8Array to the page, but not its subclass Buffer. */
function convertBuffers(argument) {
  if (Buffer.isBuffer(argument)) {
    return new Uint8Array(argument);
  }
  return argument?.content ? {...argument, content: convertBuffers(argument.content)} : argument;
}

function convertAttachments(message) {
  if (!message.attachments) {
    return message;
  }
  const attachments = message.attachments.map(file => ({...file, bytes: Buffer.from(file.bytes)}));
  return {...message, attachments};
}

/** Returns the page's simulated device. Every method is asynchronous, and bytes are Buffers. */
export function createRemoteDevice(page) {
  function callMethod(name, args = []) {
    return page.evaluate(
      ([methodName, methodArgs]) => window.simulator.device[methodName](...methodArgs),
      [name, args.map(convertBuffers)],
    );
  }

  const convertingMethods = {
    // A value with a `then` method would be awaited as a promise.
    then: undefined,
    readFile: async path => Buffer.from(await callMethod('readFile', [path])),
    async getEffects() {
      const {mails, shares, ...effects} = await callMethod('getEffects');
      return {
        ...effects,
        mails: mails.map(convertAttachments),
        shares: shares.map(convertAttachments),
      };
    },
  };

  return new Proxy(convertingMethods, {
    get: (methods, name) => (name in methods ? methods[name] : (...args) => callMethod(name, args)),
  });
}
