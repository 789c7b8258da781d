package httpapi_test

import (
	"context"
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/httpapi"
	"hoistline/server/internal/testdatabase"
)

func TestRequestRecordIdentifiesNoClient(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.sendRequest(t, http.MethodGet, listPath, http.Header{"X-Forwarded-For": {"192.0.2.7"}})

	var record map[string]any
	require.NoError(t, json.Unmarshal([]byte(server.stopAndReadLogs()), &record))
	assert.Equal(t, []string{"durationMs", "level", "method", "msg", "route", "status", "time"}, slices.Sorted(maps.Keys(record)))
	assert.Subset(t, record, map[string]any{"level": "INFO", "method": "GET", "route": "/manuals", "status": 200.0})
}

func TestAbortedDownloadLogsNoClientAddress(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, _ := server.publishFile(t, blockingFileBytes)

	require.NoError(t, startDownload(t, server, filePath).Close())

	logs := server.stopAndReadLogs()
	assert.Contains(t, logs, `"route":"/manuals/:id/file"`)
	assert.NotContains(t, logs, "127.0.0.1")
}

func TestCancelledRequestIsNotLoggedAsAnError(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.database.LockTable(t, "manuals", "ACCESS EXCLUSIVE")
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, server.URL+listPath, nil)
	require.NoError(t, err)
	go func() { _, _ = server.Client().Do(request) }() //nolint:bodyclose // The request is cancelled before a response.
	server.database.WaitForSessionCount(t, 1, testdatabase.WaitingForLock)

	cancel()

	assert.Contains(t, server.stopAndReadLogs(), `"level":"INFO"`)
}

func TestOutageIsLoggedWithItsCause(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.proxy.Disconnect()

	server.sendGet(t, "/healthz")

	assert.Regexp(t, `"level":"ERROR".*"status":503.*"error":"check database: database unavailable: `, server.stopAndReadLogs())
}

func TestPanicGets500AndIsLogged(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(config *httpapi.Config, _ *http.Server) { config.Catalogue = nil })

	assertError(t, server.sendGet(t, listPath), http.StatusInternalServerError, httpapi.ErrorCodeInternalError)

	assert.Contains(t, server.stopAndReadLogs(), "nil pointer dereference")
}
