package httpapi

import (
	"io"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
)

const downloadChunkBytes = 1 << 20

// downloadWriter adapts http.ServeContent to this API. It withholds ServeContent's
// plain-text error responses, and replaces the server's total write
// timeout with one per chunk, since a slow phone needs minutes for a file.
type downloadWriter struct {
	*echo.Response
	chunkTimeout time.Duration
	// errorStatus is set, and nothing is sent, if ServeContent refused the request.
	errorStatus int
}

func (w *downloadWriter) WriteHeader(status int) {
	if status >= http.StatusBadRequest {
		w.errorStatus = status
		return
	}
	w.Response.WriteHeader(status)
}

func (w *downloadWriter) Write(data []byte) (int, error) {
	if w.errorStatus != 0 {
		return len(data), nil
	}
	return w.Response.Write(data)
}

// ReadFrom receives the body from ServeContent's io.CopyN. It copies to the
// server's own writer, which uses sendfile; Echo's writer does not.
func (w *downloadWriter) ReadFrom(source io.Reader) (int64, error) {
	// sendfile accepts a file inside one LimitedReader, but not inside two.
	body, isLimited := source.(*io.LimitedReader)
	if !isLimited {
		return io.Copy(w.Response, source)
	}

	controller := http.NewResponseController(w.ResponseWriter)
	var totalBytes int64
	for body.N > 0 {
		if err := controller.SetWriteDeadline(time.Now().Add(w.chunkTimeout)); err != nil {
			return totalBytes, err
		}
		sentBytes, err := io.CopyN(w.ResponseWriter, body.R, min(body.N, downloadChunkBytes))
		totalBytes += sentBytes
		body.N -= sentBytes
		if err != nil {
			return totalBytes, err
		}
	}
	return totalBytes, nil
}
