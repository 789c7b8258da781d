// Package testdatabase creates temporary PostgreSQL databases for tests and
// benchmarks, on the server that DATABASE_URL names.
package testdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
)

const defaultServerURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// Database is an initially empty database with a random name.
type Database struct {
	URL string

	name      string
	serverURL string
}

// New returns a Database that is dropped when the test ends. Without a
// PostgreSQL server it fails the test.
func New(t *testing.T) *Database {
	t.Helper()
	database, err := Create(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() {
		if err := database.Drop(context.Background()); err != nil {
			t.Error(err)
		}
	})
	return database
}

// Create returns a Database that the caller must drop.
func Create(ctx context.Context) (*Database, error) {
	serverURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
	databaseURL, err := url.Parse(serverURL)
	if err != nil || databaseURL.Scheme == "" {
		return nil, errors.New("DATABASE_URL must be a postgres:// URL")
	}

	name := "hoistline_test_" + strings.ToLower(rand.Text())
	if err := executeSQL(ctx, serverURL, "CREATE DATABASE "+name); err != nil {
		return nil, fmt.Errorf("cannot create a temporary database: start PostgreSQL, or set DATABASE_URL "+
			"to a server and a role with CREATEDB (default %s): %w", defaultServerURL, err)
	}

	deleteParameters(databaseURL, "dbname")
	databaseURL.Path = "/" + name
	return &Database{URL: databaseURL.String(), name: name, serverURL: serverURL}, nil
}

// Execute runs SQL statements in the database.
func (d *Database) Execute(ctx context.Context, statements string) error {
	return executeSQL(ctx, d.URL, statements)
}

// Drop removes the database and closes any connection to it.
func (d *Database) Drop(ctx context.Context) error {
	if err := executeSQL(ctx, d.serverURL, "DROP DATABASE "+d.name+" WITH (FORCE)"); err != nil {
		return fmt.Errorf("drop database %s: %w", d.name, err)
	}
	return nil
}

func executeSQL(ctx context.Context, databaseURL, statements string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statements)
	return errors.Join(err, connection.Close(ctx))
}

// deleteParameters removes query parameters, which take precedence over the
// URL's host and path.
func deleteParameters(databaseURL *url.URL, names ...string) {
	query := databaseURL.Query()
	for _, name := range names {
		query.Del(name)
	}
	// PostgreSQL URLs do not decode "+" as a space.
	databaseURL.RawQuery = strings.ReplaceAll(query.Encode(), "+", "%20")
}
