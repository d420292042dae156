FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN node scripts/prepare.mjs api web && npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --global --ignore-scripts /packed/event-photo-sales-*.tgz && npm cache clean --force \
    && install --directory --owner node --mode 700 /data
USER node
ENV DATA_DIR=/data NODE_ENV=production
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD node -e "fetch('http://127.0.0.1:' + (process.env.PORT || 3000) + '/health').then((reply) => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["event-photo-sales"]
CMD ["serve"]
