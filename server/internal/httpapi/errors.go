package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"

	"hoistline/server/internal/manual"
)

func writeError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response.Committed {
		return
	}

	// A refused download has already set the headers of the file.
	header := c.Response().Header()
	header.Set(echo.HeaderCacheControl, "no-store")
	header.Del(echo.HeaderContentType)
	header.Del(headerETag)

	// The write fails only if the client has disconnected.
	_ = c.JSON(describeError(err))
}

// describeError is the one mapping from errors to responses. Only the text of a
// validation error is sent; any other may contain SQL, paths or host names.
func describeError(err error) (status int, body Error) {
	switch {
	case errors.Is(err, manual.ErrInvalid):
		return http.StatusBadRequest, Error{Code: ErrorCodeInvalidParameter, Message: err.Error()}
	case errors.Is(err, manual.ErrNotFound):
		return http.StatusNotFound, Error{Code: ErrorCodeNotFound, Message: "no published manual has this id"}
	case errors.Is(err, manual.ErrUnavailable), errors.Is(err, context.Canceled):
		return http.StatusServiceUnavailable, Error{Code: ErrorCodeUnavailable, Message: "the catalogue is temporarily unavailable"}
	}

	switch status := echo.StatusCode(err); status {
	case http.StatusBadRequest:
		return status, Error{Code: ErrorCodeInvalidParameter, Message: describeBindingError(err)}
	case http.StatusNotFound:
		return status, Error{Code: ErrorCodeNotFound, Message: "no route matches this path"}
	case http.StatusMethodNotAllowed:
		return status, Error{Code: ErrorCodeMethodNotAllowed, Message: "this route does not allow this method"}
	case http.StatusPreconditionFailed:
		return status, Error{Code: ErrorCodePreconditionFailed, Message: "the If-Match header does not match the ETag"}
	case http.StatusRequestedRangeNotSatisfiable:
		return status, Error{Code: ErrorCodeRangeNotSatisfiable, Message: "the Range header is malformed or outside the file"}
	default:
		return http.StatusInternalServerError, Error{Code: ErrorCodeInternalError, Message: "internal server error"}
	}
}

// describeBindingError shortens the generated wrapper's message, which names the
// parameter before its first colon and quotes Go types after it.
func describeBindingError(err error) string {
	bindingError, isHTTPError := errors.AsType[*echo.HTTPError](err)
	if !isHTTPError {
		return "invalid parameter"
	}
	message, _, _ := strings.Cut(bindingError.Message, ":")
	return message
}
