package postgres

import (
	"context"
	"embed"
	"fmt"
	"io/fs"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

//go:embed migrations/*.sql
var embeddedFiles embed.FS

const (
	lockRetryIntervalSeconds = 1
	lockRetryCount           = 300
)

// Migrate applies the pending migrations and returns how many it applied.
// Concurrent calls wait for each other.
func (c *Catalogue) Migrate(ctx context.Context) (int, error) {
	migrations, err := fs.Sub(embeddedFiles, "migrations")
	if err != nil {
		return 0, fmt.Errorf("read migrations: %w", err)
	}
	// goose takes no lock by default.
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetryIntervalSeconds, lockRetryCount))
	if err != nil {
		return 0, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, c.pool, migrations, goose.WithSessionLocker(locker))
	if err != nil {
		return 0, fmt.Errorf("load migrations: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", translateError(err))
	}
	return len(results), nil
}
