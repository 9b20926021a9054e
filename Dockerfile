# The release server. See docs/operations.md. This image has not been built yet.
FROM node:22-bookworm-slim AS base
WORKDIR /srv/bavn

FROM base AS manifests
COPY .npmrc package.json package-lock.json ./
COPY protocol/package.json protocol/
COPY server/package.json server/

# The install scripts are skipped: they patch the phone app's libraries, and bcrypt is prebuilt.
FROM manifests AS build
RUN npm ci --workspace server --include-workspace-root --ignore-scripts
COPY tsconfig.base.json ./
COPY protocol protocol
COPY server server
RUN npm run build

FROM manifests AS dependencies
RUN npm ci --workspace server --omit dev --ignore-scripts

FROM base
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MEDIA_DIRECTORY=/var/lib/bavn/media
RUN install --directory --owner node --group node --mode 700 "$MEDIA_DIRECTORY"
COPY --from=dependencies /srv/bavn ./
COPY --from=build /srv/bavn/server/dist server/dist
USER node
VOLUME /var/lib/bavn/media
EXPOSE 3000
HEALTHCHECK --interval=10s --timeout=5s --start-period=60s \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/health/live`).then(response => process.exit(response.ok ? 0 : 1))"]
# Node is started directly, so that it receives SIGTERM.
CMD ["node", "server/dist/main.js"]
