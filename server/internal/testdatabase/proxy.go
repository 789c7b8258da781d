package testdatabase

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback connections to a Database, so that a test can cause an
// outage without affecting the PostgreSQL server.
type Proxy struct {
	// URL reaches the database through the proxy.
	URL string

	mutex          sync.Mutex
	isDisconnected bool
	clients        []net.Conn
}

// StartProxy returns a Proxy that runs until the test ends.
func (d *Database) StartProxy(t *testing.T) *Proxy {
	t.Helper()
	config, err := pgconn.ParseConfig(d.URL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxyURL, err := url.Parse(d.URL)
	require.NoError(t, err)
	proxyURL.Host = listener.Addr().String()
	deleteParameters(proxyURL, "host", "port")
	proxy := &Proxy{URL: proxyURL.String()}

	go proxy.acceptClients(listener, func() (net.Conn, error) {
		return new(net.Dialer).DialContext(t.Context(), network, address)
	})
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Disconnect()
	})
	return proxy
}

// Disconnect closes every connection, and each new one until Reconnect. The
// port stays bound, so that no other process can take it meanwhile.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = true
	for _, client := range p.clients {
		_ = client.Close()
	}
	p.clients = nil
}

// Reconnect resumes the forwarding of new connections.
func (p *Proxy) Reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = false
}

func (p *Proxy) acceptClients(listener net.Listener, dialDatabase func() (net.Conn, error)) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		go p.forwardClient(client, dialDatabase)
	}
}

func (p *Proxy) forwardClient(client net.Conn, dialDatabase func() (net.Conn, error)) {
	defer client.Close()
	if !p.registerClient(client) {
		return
	}
	database, err := dialDatabase()
	if err != nil {
		return
	}
	go func() {
		defer database.Close()
		_, _ = io.Copy(database, client)
	}()
	_, _ = io.Copy(client, database)
}

func (p *Proxy) registerClient(client net.Conn) (isAccepted bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDisconnected {
		return false
	}
	p.clients = append(p.clients, client)
	return true
}
