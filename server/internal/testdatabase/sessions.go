package testdatabase

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// WaitingForLock is a WaitForSessionCount condition.
const WaitingForLock = "wait_event_type = 'Lock'"

// LockTable holds a lock on table until unlock is called or the test ends, so
// that a test can stop other sessions at a known statement.
func (d *Database) LockTable(t *testing.T, table, lockMode string) (unlock func()) {
	t.Helper()
	connection := d.connect(t)
	_, err := connection.Exec(t.Context(), "BEGIN; LOCK TABLE "+table+" IN "+lockMode+" MODE")
	require.NoError(t, err)
	return func() { require.NoError(t, connection.Close(t.Context())) }
}

// WaitForSessionCount waits until expectedCount other sessions of this database
// satisfy condition, an SQL expression over pg_stat_activity.
func (d *Database) WaitForSessionCount(t *testing.T, expectedCount int, condition string) {
	t.Helper()
	connection := d.connect(t)
	query := `SELECT count(*) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend'
		AND pid <> pg_backend_pid() AND (` + condition + `)`
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		var actualCount int
		require.NoError(collect, connection.QueryRow(t.Context(), query).Scan(&actualCount))
		assert.Equal(collect, expectedCount, actualCount)
	}, waitTimeout, pollInterval)
	require.NoError(t, connection.Close(t.Context()))
}

func (d *Database) connect(t *testing.T) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), d.URL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	return connection
}
