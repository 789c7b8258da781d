// Package postgres stores the catalogue's entries in PostgreSQL.
package postgres

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount    = 10
	maxConnectionLifetime = 30 * time.Minute
	defaultConnectTimeout = 5 * time.Second
)

// Catalogue reads and writes entries through a bounded connection pool. Its
// methods return manual.ErrUnavailable while the database does not answer.
type Catalogue struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open returns a Catalogue for databaseURL. It connects on first use, so that a
// server can start during a database outage.
func Open(databaseURL string) (*Catalogue, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = defaultConnectTimeout
	}

	pool := stdlib.OpenDB(*config)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	db, err := gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing: true,
		// Every error is returned, and the caller reports it once.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialise GORM: %w", err), pool.Close())
	}
	return &Catalogue{db: db, pool: pool}, nil
}

// Close closes the pool's connections.
func (c *Catalogue) Close() error {
	return c.pool.Close()
}
