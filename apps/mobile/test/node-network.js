const http = require('node:http');

function exchange(url, { method = 'GET', headers, body } = {}) {
  return new Promise((resolve, reject) => {
    const request = http.request(url, { method, headers }, async (response) => {
      const text = Buffer.concat(await response.toArray()).toString();
      resolve({ status: response.statusCode, ok: response.statusCode === 200, text });
    });
    request.on('error', reject).end(typeof body === 'string' ? body : undefined);
  });
}

/** As much of XMLHttpRequest as the app's HTTP client uses. */
class NodeRequest {
  upload = {};
  headers = {};
  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers[name] = value;
  }
  send(body) {
    exchange(this.url, { ...this, body }).then(
      ({ status, text }) => Object.assign(this, { status, responseText: text }).onload(),
      () => this.onerror(),
    );
  }
}

module.exports = { nodeNetwork: { XMLHttpRequest: NodeRequest, fetch: exchange } };
