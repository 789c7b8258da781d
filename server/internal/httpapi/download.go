package httpapi

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
)

const headerETag = "ETag"

func (h *handlers) GetManualFile(c *echo.Context, id uuid.UUID) error {
	entry, err := h.Catalogue.GetManual(c.Request().Context(), id)
	if err != nil {
		return err
	}
	// Echo's File would report a lost or unreadable file as 404.
	file, err := h.Files.OpenFile(entry.Content)
	if err != nil {
		return err
	}
	defer file.Close()

	response, err := echo.UnwrapResponse(c.Response())
	if err != nil {
		return err
	}
	response.Header().Set(echo.HeaderContentType, "application/pdf")
	response.Header().Set(echo.HeaderCacheControl, "public, max-age=31536000, immutable")
	response.Header().Set(headerETag, `"`+entry.SHA256+`"`)

	writer := &downloadWriter{Response: response, chunkTimeout: h.DownloadChunkTimeout}
	http.ServeContent(writer, c.Request(), "", time.Time{}, file)
	if writer.errorStatus != 0 {
		return echo.NewHTTPError(writer.errorStatus, http.StatusText(writer.errorStatus))
	}
	return nil
}

func (h *handlers) HeadManualFile(c *echo.Context, id uuid.UUID) error {
	return h.GetManualFile(c, id)
}
