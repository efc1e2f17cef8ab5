const chunksOf = async function* (this: ReadableStream<unknown>) {
  const reader = this.getReader();
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    yield next.value;
  }
};

// pdf.js reads a page's text with `for await`, which streams on iOS do not offer.
if (!(Symbol.asyncIterator in ReadableStream.prototype)) {
  Object.assign(ReadableStream.prototype, { [Symbol.asyncIterator]: chunksOf });
}
