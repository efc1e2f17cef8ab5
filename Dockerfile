FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack

FROM node:20-bookworm-slim
WORKDIR /opt/right-click
COPY --from=build /source/mac-right-click-utility-*.tgz package.tgz
RUN npm install --ignore-scripts --cache /tmp/npm ./package.tgz \
  && rm -rf package.tgz /tmp/npm \
  && install -d -o node /data

# The models and the token that the server makes are kept in /data.
ENV HOST=0.0.0.0 XDG_CACHE_HOME=/data/cache XDG_CONFIG_HOME=/data/config
VOLUME /data
EXPOSE 3000
USER node
CMD ["node", "node_modules/.bin/mac-right-click-utility"]
