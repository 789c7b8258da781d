package httpapi_test

import (
	"context"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/httpapi"
	"hoistline/server/internal/testdatabase"
)

const (
	// More than the 10 connections of the pool.
	clientCount = 16

	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

func TestOutageUnderLoadGives503AndThenRecovers(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, _ := server.publishFile(t, 5000)
	paths := []string{listPath, filePath, "/drive-models", "/healthz"}

	// sendGet fails the test for a response outside the contract.
	var successCount, unavailableCount, otherCount atomic.Int64
	loadCtx, cancelLoad := context.WithCancel(t.Context())
	var clients sync.WaitGroup
	stopLoad := func() { cancelLoad(); clients.Wait() }
	defer stopLoad()
	for index := range clientCount {
		clients.Go(func() {
			for loadCtx.Err() == nil {
				switch server.sendGet(t, paths[index%len(paths)]).status {
				case http.StatusOK:
					successCount.Add(1)
				case http.StatusServiceUnavailable:
					unavailableCount.Add(1)
				default:
					otherCount.Add(1)
				}
			}
		})
	}
	waitForIncrease := func(counter *atomic.Int64) {
		expectedCount := counter.Load() + 3*clientCount
		require.Eventually(t, func() bool { return counter.Load() >= expectedCount }, waitTimeout, pollInterval)
	}

	waitForIncrease(&successCount)
	for range 3 {
		server.proxy.Disconnect()
		waitForIncrease(&unavailableCount)
		server.proxy.Reconnect()
		waitForIncrease(&successCount)
	}
	stopLoad()

	assert.Zero(t, otherCount.Load(), "responses other than 200 and 503")
	for _, path := range paths {
		assert.Equal(t, http.StatusOK, server.sendGet(t, path).status, path)
	}
}

func TestOutageGives503WithoutInternalsOnEveryRoute(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.proxy.Disconnect()

	for _, path := range []string{listPath, "/manuals/" + uuid.NewString() + "/file", "/drive-models", "/healthz"} {
		message := assertError(t, server.sendGet(t, path), http.StatusServiceUnavailable, httpapi.ErrorCodeUnavailable)
		assert.Equal(t, "the catalogue is temporarily unavailable", message)
	}
}

func TestQueryTerminatedByADatabaseShutdownGets503(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.database.LockTable(t, "manuals", "ACCESS EXCLUSIVE")
	responses := make(chan response, 1)
	go func() { responses <- server.sendGet(t, listPath) }()
	server.database.WaitForSessionCount(t, 1, testdatabase.WaitingForLock)

	// Sends SQLSTATE 57P01, as a shutdown does.
	require.NoError(t, server.database.Execute(t.Context(), `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND `+testdatabase.WaitingForLock))

	assertError(t, <-responses, http.StatusServiceUnavailable, httpapi.ErrorCodeUnavailable)
}

func TestQueryPastItsTimeoutGets503(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(config *httpapi.Config, _ *http.Server) { config.QueryTimeout = 50 * time.Millisecond })
	server.database.LockTable(t, "manuals", "ACCESS EXCLUSIVE")

	assertError(t, server.sendGet(t, listPath), http.StatusServiceUnavailable, httpapi.ErrorCodeUnavailable)
}

func TestRequestsBeyondThePoolSizeWaitForAConnection(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	unlock := server.database.LockTable(t, "manuals", "ACCESS EXCLUSIVE")
	var clients sync.WaitGroup
	for range clientCount {
		clients.Go(func() { assert.Equal(t, http.StatusOK, server.sendGet(t, listPath).status) })
	}

	server.database.WaitForSessionCount(t, 10, testdatabase.WaitingForLock)
	unlock()
	clients.Wait()

	server.database.WaitForSessionCount(t, 10, "state = 'idle'")
}

func TestQueryErrorThatIsNoOutageGets500(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	require.NoError(t, server.database.Execute(t.Context(), "ALTER TABLE manuals DROP COLUMN title"))

	message := assertError(t, server.sendGet(t, listPath), http.StatusInternalServerError, httpapi.ErrorCodeInternalError)

	assert.Equal(t, "internal server error", message)
}
