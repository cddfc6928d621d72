# Untested: no container engine has built or run this file.
FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --ignore-scripts

FROM node:20-bookworm-slim
COPY --from=build /source/seller-console-*.tgz /tmp/
RUN npm install --global /tmp/seller-console-*.tgz && rm /tmp/*.tgz && install -d -o node -m 700 /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:4000/api/health').then((r) => process.exit(r.ok ? 0 : 1))"
ENTRYPOINT ["seller-console"]
CMD ["serve"]
