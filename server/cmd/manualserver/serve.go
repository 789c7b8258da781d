package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"hoistline/server/internal/filestore"
	"hoistline/server/internal/httpapi"
)

const (
	defaultListenAddress = "127.0.0.1:8080"

	queryTimeout         = 5 * time.Second
	readTimeout          = 10 * time.Second
	writeTimeout         = 30 * time.Second
	downloadChunkTimeout = 5 * time.Minute
	idleTimeout          = 2 * time.Minute
	// Below the 30 s after which Kubernetes kills a terminating process.
	shutdownTimeout = 25 * time.Second

	maxHeaderBytes = 16 << 10
)

func runServe(ctx context.Context, args []string) error {
	if err := parseRequiredFlags(flag.NewFlagSet("serve", flag.ContinueOnError), args); err != nil {
		return err
	}
	catalogue, err := openCatalogue()
	if err != nil {
		return err
	}
	defer catalogue.Close()
	directory, err := requireEnvironmentVariable("MANUALS_DIRECTORY")
	if err != nil {
		return err
	}
	files, err := filestore.Open(directory)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cmp.Or(os.Getenv("LISTEN_ADDRESS"), defaultListenAddress))
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}

	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	server := &http.Server{
		Handler: httpapi.NewHandler(httpapi.Config{
			Catalogue:            catalogue,
			Files:                files,
			Logger:               logger,
			QueryTimeout:         queryTimeout,
			DownloadChunkTimeout: downloadChunkTimeout,
		}),
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
		ErrorLog:       slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	return serveUntilCancelled(ctx, server, listener, logger)
}

func serveUntilCancelled(ctx context.Context, server *http.Server, listener net.Listener, logger *slog.Logger) error {
	logger.Info("listening", "address", listener.Addr().String())
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownCtx)
	// A slow download can outlast any shutdown timeout, so this is no failure.
	if errors.Is(err, context.DeadlineExceeded) {
		logger.Warn("shutdown timeout expired, closing the remaining connections")
		return server.Close()
	}
	return err
}
