# Untested: no container engine has run this file.
services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: seller_console
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U seller_console
      interval: 2s
      retries: 30

  server:
    build: .
    init: true
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://seller_console:${DATABASE_PASSWORD}@database/seller_console
      MARKETPLACE_KEY:
      PAYMENT_SERVICE_URL:
      PAYMENT_SERVICE_KEY:
      SMTP_URL:
      MAIL_FROM:
      TRUST_PROXY:
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - data:/data

volumes:
  database:
  data:
