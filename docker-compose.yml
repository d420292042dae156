# Put POSTGRES_PASSWORD (letters and digits), and any other setting, in a .env file beside this one.
services:
  api:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://sales:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/sales
      # Fixed, so that .env cannot part them from the port and the volume below.
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
    # For an HTTPS proxy on the same machine.
    ports:
      - '127.0.0.1:3000:3000'
    volumes:
      - data:/data
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:16
    restart: unless-stopped
    environment:
      POSTGRES_USER: sales
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username sales
      interval: 5s
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  data:
  database:
