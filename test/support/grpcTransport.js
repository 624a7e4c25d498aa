const grpc = jest.requireActual('@grpc/grpc-js');

// When several listeners start at once, the Firestore emulator sometimes corrupts the stream's framing. gRPC reports
// the invalid length as RESOURCE_EXHAUSTED, after which the SDK waits a minute. After UNAVAILABLE it reconnects at once.
function reclassifyStatus(status) {
  const isFramingError = status.details.startsWith('Received message larger than max');
  return isFramingError ? {...status, code: grpc.status.UNAVAILABLE} : status;
}

function interceptCall(options, createNextCall) {
  const listener = {onReceiveStatus: (status, next) => next(reclassifyStatus(status))};
  return new grpc.InterceptingCall(createNextCall(options), {
    start: (metadata, originalListener, next) => next(metadata, listener),
  });
}

/** The Firestore SDK takes no gRPC options, so the interceptor is added where it loads its client class. */
function loadPackageDefinition(packageDefinition) {
  const packages = grpc.loadPackageDefinition(packageDefinition);
  const services = packages.google.firestore.v1;
  services.Firestore = class extends services.Firestore {
    constructor(address, credentials, options) {
      super(address, credentials, {...options, interceptors: [interceptCall]});
    }
  };
  return packages;
}

module.exports = {...grpc, loadPackageDefinition};
