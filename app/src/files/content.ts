import type { ByteStream, Content } from "@/files/types";

export const toStream = (content: Content): ByteStream => {
  if (typeof content === "function") return content;
  return (write) =>
    write(
      typeof content === "string" ? new TextEncoder().encode(content) : content,
    );
};
