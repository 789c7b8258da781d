package httpapi_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/filestore"
	"hoistline/server/internal/httpapi"
	"hoistline/server/internal/manual"
	"hoistline/server/internal/manual/manualtest"
	"hoistline/server/internal/postgres"
	"hoistline/server/internal/testdatabase"
)

const listPath = "/manuals?driveModel=" + manualtest.DriveModel

// testServer is the real handler on loopback, with real PostgreSQL behind a
// proxy and a real directory.
type testServer struct {
	*httptest.Server
	database  *testdatabase.Database
	proxy     *testdatabase.Proxy
	catalogue *postgres.Catalogue
	files     *filestore.Store
	directory string
	contract  *contract
	logs      bytes.Buffer
}

type response struct {
	status int
	header http.Header
	body   []byte
}

func startServer(t *testing.T, options ...func(*httpapi.Config, *http.Server)) *testServer {
	t.Helper()
	server := &testServer{
		Server:    httptest.NewUnstartedServer(nil),
		database:  testdatabase.New(t),
		directory: t.TempDir(),
		contract:  loadContract(t),
	}
	server.proxy = server.database.StartProxy(t)

	var err error
	server.catalogue, err = postgres.Open(server.proxy.URL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = server.catalogue.Close() })
	_, err = server.catalogue.Migrate(t.Context())
	require.NoError(t, err)
	server.files, err = filestore.Open(server.directory)
	require.NoError(t, err)

	config := httpapi.Config{
		Catalogue:            server.catalogue,
		Files:                server.files,
		Logger:               slog.New(slog.NewJSONHandler(&server.logs, nil)),
		QueryTimeout:         time.Minute,
		DownloadChunkTimeout: time.Minute,
	}
	for _, applyOption := range options {
		applyOption(&config, server.Config)
	}
	server.Config.Handler = httpapi.NewHandler(config)
	server.Start()
	t.Cleanup(server.Close)
	return server
}

func (s *testServer) publishManual(t *testing.T, publication manual.Publication, pdf []byte) manual.Manual {
	t.Helper()
	staged, err := s.files.Stage(bytes.NewReader(pdf))
	require.NoError(t, err)
	published, err := s.catalogue.Publish(t.Context(), publication, staged.Content, staged.Commit)
	require.NoError(t, err)
	return published
}

// publishFile returns the path from which the returned PDF can be downloaded.
func (s *testServer) publishFile(t *testing.T, sizeBytes int) (filePath string, pdf []byte) {
	t.Helper()
	pdf = manualtest.BuildPDF("guide", sizeBytes)
	published := s.publishManual(t, manualtest.NewPublication("guide", "1"), pdf)
	return "/manuals/" + published.ID.String() + "/file", pdf
}

// sendRequest also checks the response against the contract. It reports
// failures with assert, so any goroutine can call it.
func (s *testServer) sendRequest(t *testing.T, method, path string, header http.Header) response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, s.URL+path, nil)
	if !assert.NoError(t, err) {
		return response{}
	}
	request.Header = header
	result, err := s.Client().Do(request)
	if !assert.NoError(t, err) {
		return response{}
	}
	defer result.Body.Close()
	body, err := io.ReadAll(result.Body)

	actual := response{status: result.StatusCode, header: result.Header, body: body}
	assert.NoError(t, errors.Join(err, s.contract.validateResponse(request, actual)), "%s %s", method, path)
	return actual
}

func (s *testServer) sendGet(t *testing.T, path string) response {
	t.Helper()
	return s.sendRequest(t, http.MethodGet, path, nil)
}

// stopAndReadLogs waits for the running requests, whose records are written last.
func (s *testServer) stopAndReadLogs() string {
	s.Close()
	return s.logs.String()
}

func assertError(t *testing.T, actual response, expectedStatus int, expectedCode httpapi.ErrorCode) (message string) {
	t.Helper()
	var body httpapi.Error
	require.NoError(t, json.Unmarshal(actual.body, &body))
	assert.Equal(t, expectedStatus, actual.status)
	assert.Equal(t, expectedCode, body.Code)
	assert.Equal(t, "application/json", actual.header.Get("Content-Type"))
	assert.Equal(t, "no-store", actual.header.Get("Cache-Control"))
	assert.Empty(t, actual.header.Get("ETag"))
	return body.Message
}
