package httpapi_test

import (
	"bytes"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoistline/server/internal/httpapi"
	"hoistline/server/internal/manual/manualtest"
)

const (
	// Spans several of the writer's 1 MiB chunks and ends within one.
	multiChunkBytes = 2_500_000
	// Exceeds the socket buffers, so that a client that does not read blocks the server.
	blockingFileBytes = 32 << 20
)

func buildETag(pdf []byte) string {
	return `"` + manualtest.ComputeContent(pdf).SHA256 + `"`
}

// startDownload returns the body of a response whose header has arrived.
func startDownload(t *testing.T, server *testServer, filePath string) io.ReadCloser {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+filePath, nil)
	require.NoError(t, err)
	result, err := server.Client().Do(request)
	require.NoError(t, err)
	t.Cleanup(func() { _ = result.Body.Close() })
	require.Equal(t, http.StatusOK, result.StatusCode)
	return result.Body
}

func TestDownloadReturnsTheFile(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, pdf := server.publishFile(t, multiChunkBytes)

	actual := server.sendGet(t, filePath)

	assert.Equal(t, http.StatusOK, actual.status)
	assert.Equal(t, manualtest.ComputeContent(pdf), manualtest.ComputeContent(actual.body))
	assert.Equal(t, "application/pdf", actual.header.Get("Content-Type"))
	assert.Equal(t, "2500000", actual.header.Get("Content-Length"))
	assert.Equal(t, "bytes", actual.header.Get("Accept-Ranges"))
}

func TestDownloadAllowsImmutableCaching(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, pdf := server.publishFile(t, 5000)

	actual := server.sendGet(t, filePath)

	assert.Equal(t, buildETag(pdf), actual.header.Get("ETag"))
	assert.Equal(t, "public, max-age=31536000, immutable", actual.header.Get("Cache-Control"))
}

func TestHeadReturnsTheSizeAndTheETag(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, pdf := server.publishFile(t, 5000)

	actual := server.sendRequest(t, http.MethodHead, filePath, nil)

	assert.Equal(t, http.StatusOK, actual.status)
	assert.Equal(t, "5000", actual.header.Get("Content-Length"))
	assert.Equal(t, buildETag(pdf), actual.header.Get("ETag"))
}

func TestRangeReturnsTheRequestedBytes(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, pdf := server.publishFile(t, multiChunkBytes)
	expectedBodies := map[string][]byte{
		"bytes=0-0":          pdf[:1],
		"bytes=1000-2200000": pdf[1000:2200001],
		"bytes=1048576-":     pdf[1048576:],
		"bytes=-700":         pdf[multiChunkBytes-700:],
	}

	for byteRange, expected := range expectedBodies {
		actual := server.sendRequest(t, http.MethodGet, filePath, http.Header{"Range": {byteRange}, "If-Range": {buildETag(pdf)}})

		assert.Equal(t, http.StatusPartialContent, actual.status, byteRange)
		assert.Equal(t, manualtest.ComputeContent(expected), manualtest.ComputeContent(actual.body), byteRange)
	}
}

func TestSeveralRangesReturnAMultipartBody(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, pdf := server.publishFile(t, 5000)

	actual := server.sendRequest(t, http.MethodGet, filePath, http.Header{"Range": {"bytes=100-199,4000-4099"}})

	assert.Equal(t, http.StatusPartialContent, actual.status)
	assert.True(t, bytes.Contains(actual.body, pdf[100:200]))
	assert.True(t, bytes.Contains(actual.body, pdf[4000:4100]))
}

func TestRangeWithAnotherETagReturnsTheWholeFile(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, pdf := server.publishFile(t, 5000)

	actual := server.sendRequest(t, http.MethodGet, filePath, http.Header{"Range": {"bytes=100-"}, "If-Range": {`"other"`}})

	assert.Equal(t, http.StatusOK, actual.status)
	assert.Equal(t, pdf, actual.body)
}

func TestRangePastTheEndGets416WithTheFileSize(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, _ := server.publishFile(t, 5000)

	actual := server.sendRequest(t, http.MethodGet, filePath, http.Header{"Range": {"bytes=5000-"}})

	assertError(t, actual, http.StatusRequestedRangeNotSatisfiable, httpapi.ErrorCodeRangeNotSatisfiable)
	assert.Equal(t, "bytes */5000", actual.header.Get("Content-Range"))
}

func TestIfNoneMatchWithTheETagGets304(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, pdf := server.publishFile(t, 5000)

	actual := server.sendRequest(t, http.MethodGet, filePath, http.Header{"If-None-Match": {buildETag(pdf)}})

	assert.Equal(t, http.StatusNotModified, actual.status)
}

func TestIfMatchWithAnotherETagGets412(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, _ := server.publishFile(t, 5000)

	actual := server.sendRequest(t, http.MethodGet, filePath, http.Header{"If-Match": {`"other"`}})

	assertError(t, actual, http.StatusPreconditionFailed, httpapi.ErrorCodePreconditionFailed)
}

func TestUnknownIDGets404(t *testing.T) {
	t.Parallel()

	actual := startServer(t).sendGet(t, "/manuals/"+uuid.NewString()+"/file")

	assertError(t, actual, http.StatusNotFound, httpapi.ErrorCodeNotFound)
}

func TestLostFileGets500WithThePathOnlyInTheLog(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, pdf := server.publishFile(t, 5000)
	storedPath := filepath.Join(server.directory, manualtest.ComputeContent(pdf).SHA256+".pdf")
	require.NoError(t, os.Remove(storedPath))

	message := assertError(t, server.sendGet(t, filePath), http.StatusInternalServerError, httpapi.ErrorCodeInternalError)

	assert.Equal(t, "internal server error", message)
	assert.Contains(t, server.stopAndReadLogs(), storedPath)
}

func TestDownloadIsExemptFromTheServerWriteTimeout(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(_ *httpapi.Config, httpServer *http.Server) { httpServer.WriteTimeout = time.Nanosecond })
	filePath, pdf := server.publishFile(t, multiChunkBytes)

	assert.Len(t, server.sendGet(t, filePath).body, len(pdf))
}

func TestStalledDownloadIsClosed(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(config *httpapi.Config, _ *http.Server) { config.DownloadChunkTimeout = time.Second })
	filePath, _ := server.publishFile(t, blockingFileBytes)
	body := startDownload(t, server, filePath)

	// Returns when the handler does, which only the chunk timeout can cause.
	require.NoError(t, server.Config.Shutdown(t.Context()))

	_, err := io.Copy(io.Discard, body)
	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestDownloadContinuesThroughADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, pdf := server.publishFile(t, blockingFileBytes)
	body := startDownload(t, server, filePath)

	server.proxy.Disconnect()

	receivedBytes, err := io.Copy(io.Discard, body)
	require.NoError(t, err)
	assert.EqualValues(t, len(pdf), receivedBytes)
}
