// The body of JSCRuntime::createArrayBuffer.
using Owner = std::shared_ptr<jsi::MutableBuffer>;
const auto release = [](void*, void* owner) { delete static_cast<Owner*>(owner); };
const auto object = JSObjectMakeArrayBufferWithBytesNoCopy(ctx_, buffer->data(), buffer->size(), release, new Owner(buffer), nullptr);
return createObject(object).getArrayBuffer(*this);
