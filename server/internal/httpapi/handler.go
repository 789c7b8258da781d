package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"hoistline/server/internal/manual"
)

// Catalogue reads the published entries.
type Catalogue interface {
	ListManuals(ctx context.Context, driveModel string) ([]manual.Manual, error)
	GetManual(ctx context.Context, id uuid.UUID) (manual.Manual, error)
	ListDriveModels(ctx context.Context) ([]string, error)
	CheckHealth(ctx context.Context) error
}

// FileStore opens the published files.
type FileStore interface {
	OpenFile(content manual.Content) (*os.File, error)
}

// Config holds the handler's dependencies and limits. Every field is required.
type Config struct {
	Catalogue Catalogue
	Files     FileStore
	Logger    *slog.Logger
	// QueryTimeout limits a request's use of Catalogue.
	QueryTimeout time.Duration
	// DownloadChunkTimeout limits the sending of each MiB of a file.
	DownloadChunkTimeout time.Duration
}

// handlers implements ServerInterface.
type handlers struct {
	Config
}

// NewHandler returns the handler of every route in the contract.
func NewHandler(config Config) http.Handler {
	router := echo.NewWithConfig(echo.Config{Logger: config.Logger, HTTPErrorHandler: writeError})
	router.Use(
		logRequests(config.Logger),
		middleware.RecoverWithConfig(middleware.RecoverConfig{DisableStackAll: true}),
		setDefaultHeaders,
		setContextTimeout(config.QueryTimeout),
	)
	RegisterHandlers(router, &handlers{config})
	return router
}
